import { useState } from 'react';
import { FieldFrame, Input, useField } from '../../../components/form';
import { Button, Chip, IconButton, Stack, Text } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { newId } from '../../../utils/ids';

const isTooLong = ({ label }) =>
  [...label.trim()].length > Limits.criterionLength;

function check(criteria) {
  if (!criteria.some(({ label }) => label.trim()))
    return 'Keep at least one check.';
  return criteria.some(isTooLong)
    ? `Use at most ${Limits.criterionLength} characters for each check.`
    : undefined;
}

function Criterion({ criterion, name, autoFocus, onChange, onRemove }) {
  return (
    <Stack gap={0}>
      <Input
        label={name}
        value={criterion.label}
        placeholder="Fits in our lift"
        autoFocus={autoFocus}
        invalid={isTooLong(criterion)}
        onChangeText={(label) => onChange({ label })}
      />
      <Stack row justify="space-between">
        <Chip
          role="checkbox"
          label="Must-have"
          aria-label={`${name} is a must-have`}
          icon={criterion.mustHave ? 'flag' : 'flag-outline'}
          selected={criterion.mustHave}
          onPress={() => onChange({ mustHave: !criterion.mustHave })}
        />
        <IconButton
          icon="trash-outline"
          color="quiet"
          label={`Remove ${name.toLowerCase()}`}
          onPress={onRemove}
        />
      </Stack>
    </Stack>
  );
}

export function CriteriaField({ name }) {
  const {
    value: criteria,
    onChange,
    error,
    anchorRef,
  } = useField({ name, rules: { validate: check } });
  const [addedId, setAddedId] = useState(null);

  function add() {
    const id = newId();
    setAddedId(id);
    onChange([...criteria, { id, label: '', mustHave: false }]);
  }

  return (
    <FieldFrame
      label="Checklist"
      aside={`${criteria.length} of ${Limits.trialCriteria}`}
      error={error}
      anchorRef={anchorRef}
    >
      <Stack>
        <Text variant="caption" color="quiet">
          {`A must-have fails with a score under ${Limits.passingScore}. Rewording a check keeps its scores, and removing it drops them.`}
        </Text>
        {criteria.map((criterion, index) => (
          <Criterion
            key={criterion.id}
            criterion={criterion}
            name={`Check ${index + 1}`}
            autoFocus={criterion.id === addedId}
            onChange={(changes) =>
              onChange(
                criteria.map((other) =>
                  other === criterion ? { ...other, ...changes } : other,
                ),
              )
            }
            onRemove={() =>
              onChange(criteria.filter((other) => other !== criterion))
            }
          />
        ))}
        {criteria.length < Limits.trialCriteria && (
          <Button
            variant="secondary"
            icon="add"
            label="Add a check"
            onPress={add}
          />
        )}
      </Stack>
    </FieldFrame>
  );
}
