import type { ReactElement } from 'react';

import type { TitleChange } from '@/core/outline/titleChanges/changeTitles';

import { CaseFields } from './CaseFields';
import type { FieldsProps } from './fieldsProps';
import { NumberFields } from './NumberFields';
import { ReplaceFields } from './ReplaceFields';
import { StyleFields } from './StyleFields';

export function TitleChangeFields({ change, ...props }: FieldsProps<TitleChange>): ReactElement {
  switch (change.kind) {
    case 'replace':
      return <ReplaceFields change={change} {...props} />;
    case 'case':
      return <CaseFields change={change} {...props} />;
    case 'number':
      return <NumberFields change={change} {...props} />;
    case 'style':
      return <StyleFields change={change} {...props} />;
  }
}
