import type { ReactElement } from 'react';

import { NumberStepper, type NumberStepperProps } from './NumberStepper';

interface PageStepperProps extends Pick<
  NumberStepperProps,
  'value' | 'onChange' | 'onClear' | 'onBlur'
> {
  pageCount: number;
}

export function PageStepper({ pageCount, ...stepperProps }: PageStepperProps): ReactElement {
  return (
    <NumberStepper
      label="Page number"
      decrementLabel="Previous page"
      incrementLabel="Next page"
      min={1}
      max={pageCount}
      {...stepperProps}
    />
  );
}
