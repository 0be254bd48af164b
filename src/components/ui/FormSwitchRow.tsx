import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { SwitchRow } from './SwitchRow';

interface FormSwitchRowProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
  title: string;
  subtitle?: string;
}

/** A `SwitchRow` bound to a react-hook-form field. */
export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormSwitchRowProps<Values>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
