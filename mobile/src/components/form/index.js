export { settlePhotos, toPhotoValues } from '../../state/uploads';
export { ChoiceField, ChoicePicker } from './ChoiceField';
export {
  CheckboxField,
  ChipsField,
  StarsField,
  StepperField,
  SwitchField,
} from './controlFields';
export { FieldFrame } from './FieldFrame';
export { Form } from './Form';
export { FieldButton, Input } from './Input';
export { MoneyField } from './MoneyField';
export { PhotosField } from './PhotosField';
export { TextField } from './TextField';
export { useAppForm } from './useAppForm';
export { useField } from './useField';
