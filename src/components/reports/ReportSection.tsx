import type { PropsWithChildren } from 'react';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** A titled card whose rows bring their own side padding. */
export function ReportSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Card className="pb-2 pt-3">
      <AppText role="heading" weight="semibold" className="px-3.5">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
