import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import type { Tone } from '../../theme/tokens';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Omitted inside a `Select`, which handles the press. */
  onPress?: () => void;
}

export function MenuRow({ icon, tone, trailing, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      titleColor={tone === 'negative' ? tone : 'primary'}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={trailing ?? <Icon name="chevron-forward" color="hint" size={16} />}
    />
  );
}
