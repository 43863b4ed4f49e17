import { createContext } from 'react';
import { FormProvider } from 'react-hook-form';
import { Stack } from '../ui';

export const AppFormContext = createContext(null);

export function Form({ form, children }) {
  return (
    <FormProvider {...form}>
      <AppFormContext value={form}>
        <Stack gap={5}>{children}</Stack>
      </AppFormContext>
    </FormProvider>
  );
}
