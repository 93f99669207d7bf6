import { getInitials } from '../../domain/text';
import { Avatar } from '../ui/Avatar';

const AVATAR_TONES = ['brand', 'warning', 'positive'] as const;

/** The colour only tells neighbouring rows apart; it depends on the name alone. */
export function CustomerAvatar({ name }: { name: string }) {
  const toneIndex = (name.charCodeAt(0) + name.length) % AVATAR_TONES.length;
  return <Avatar initials={getInitials(name)} tone={AVATAR_TONES[toneIndex]} />;
}
