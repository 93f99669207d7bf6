import { Picker } from '@react-native-picker/picker';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import type { OptionsProps } from './options';
import { Sheet } from './Sheet';
import { useOpenSheet } from './SheetProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { FONT_FAMILIES } from '../../theme/tokens';

export interface SelectProps<Value extends string> extends OptionsProps<Value>, PropsWithChildren {
  label: string;
  value: Value;
}

/** Shows its children and opens the platform's picker: a dialog on Android, a wheel on iOS. */
export function Select<Value extends string>(props: SelectProps<Value>) {
  return Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DialogSelect {...props} />;
}

function renderItems(options: SelectProps<string>['options']) {
  return options.map((option) => <Picker.Item key={option.value} {...option} />);
}

const styles = StyleSheet.create({
  // Android hides a view with zero opacity from screen readers.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});

function DialogSelect<Value extends string>(props: SelectProps<Value>) {
  const { label, options, value, onChange, children } = props;
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        style={styles.overlay}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

function WheelSelect<Value extends string>({ children, ...props }: SelectProps<Value>) {
  const openSheet = useOpenSheet();
  return (
    <Pressable
      role="combobox"
      aria-label={props.label}
      aria-valuetext={props.options.find((option) => option.value === props.value)?.label}
      hitSlop={6}
      onPress={() => void openSheet((close) => <WheelSheet {...props} onClose={close} />)}
      className="active:opacity-60"
    >
      {children}
    </Pressable>
  );
}

function WheelSheet<Value extends string>(props: SelectProps<Value> & { onClose: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(props.value);

  function handleDone() {
    props.onClose();
    props.onChange(selectedValue);
  }

  return (
    <Sheet title={props.label}>
      <Picker
        accessibilityLabel={props.label}
        selectedValue={selectedValue}
        onValueChange={(value) => setSelectedValue(value)}
        itemStyle={{ color: colors.primary, fontFamily: FONT_FAMILIES.medium }}
      >
        {renderItems(props.options)}
      </Picker>
      <Button label={t('common.done')} onPress={handleDone} />
    </Sheet>
  );
}
