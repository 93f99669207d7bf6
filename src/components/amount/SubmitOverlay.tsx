import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

/** Discards touches during a save, so that the form keeps showing the values being stored. */
export function SubmitOverlay() {
  const { isSubmitting } = useFormState();
  return isSubmitting && <View collapsable={false} className="absolute inset-0" />;
}
