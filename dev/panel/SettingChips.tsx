import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { useBehaviorSubject } from '@/hooks/useBehaviorSubject';

import type { DevSetting, DevSettings } from '../DevSettings';
import { PanelGroup } from './PanelGroup';

interface SettingChipsProps<Value> {
  settings: DevSettings;
  setting: DevSetting<Value>;
  onChange?: (value: Value) => void;
}

export function SettingChips<Value>({ settings, setting, onChange }: SettingChipsProps<Value>): ReactNode {
  useBehaviorSubject(settings.values$);
  const select = (value: Value): void => {
    void settings.set(setting.key, value);
    onChange?.(value);
  };
  return (
    <PanelGroup title={setting.title}>
      {setting.options.map(({ label, value }) => (
        <Chip
          key={label}
          label={label}
          selected={value === settings.get(setting)}
          onPress={() => select(value)}
        />
      ))}
    </PanelGroup>
  );
}
