import type { ReactElement } from 'react';

import { AppText } from '@/components/display/AppText';
import { TextField } from '@/components/fields/TextField';

import { Section } from './Section';

interface FileNameFieldProps {
  value: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

export function FileNameField(fieldProps: FileNameFieldProps): ReactElement {
  return (
    <Section heading="File name">
      <TextField label="File name" autoCorrect={false} returnKeyType="done" {...fieldProps} />
      {fieldProps.hasError && (
        <AppText role="alert" aria-live="polite" variant="label" color="error">
          Enter a file name.
        </AppText>
      )}
    </Section>
  );
}
