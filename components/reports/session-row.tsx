import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { colors } from '@/constants/theme';
import type { Session } from '@/lib/domain/session';

import { formatEffort } from './report-labels';

export const SESSION_STATUS_STYLES = {
  complete: { label: 'Complete', icon: 'check-bold', color: colors.accent },
  incomplete: { label: 'Incomplete', icon: 'circle-half-full', color: colors.warning },
} as const;

interface SessionRowProps {
  session: Session;
  /** Omitted where the date is already on screen. */
  dateLabel?: string;
  className?: string;
}

export function SessionRow({ session, dateLabel, className }: SessionRowProps): ReactElement {
  const navigation = useNavigation();
  const { label, icon, color } = SESSION_STATUS_STYLES[session.status];
  const details = [dateLabel, session.status === 'incomplete' && label, formatEffort(session)];

  return (
    <ListRow
      title={session.title}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconBadge icon={icon} color={color} />}
      className={className}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}
