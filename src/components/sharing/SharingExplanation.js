import { formatCount } from '../../utils/format.js';
import { Button, ListRow, Sheet } from '../ui/index.js';

const ROW_STYLE = { marginHorizontal: -16, marginVertical: -8 };

/** Says what is shared, with whom, when and for how long, before the system asks for permission. */
export function SharingExplanation({ organization, isBackgroundSupported, onAccept, onClose }) {
  const retention = organization
    ? `after ${formatCount(organization.pingRetentionDays, 'day')}`
    : 'after the time that your organization has set';
  const points = [
    {
      icon: 'map-pin',
      title: 'What is shared',
      subtitle: 'Your position, about once a minute and every 50\u00a0m that you move.',
    },
    {
      icon: 'users',
      title: 'Who sees it',
      subtitle: 'Teammates see where you are now. Only you and admins see your path.',
    },
    {
      icon: 'clock',
      title: 'When',
      subtitle: `In working hours, while you’re signed in and ${
        isBackgroundSupported ? 'also when the app is in the background' : 'this tab is open'
      }. Pause it whenever you like.`,
    },
    {
      icon: 'archive',
      title: 'For how long',
      subtitle: `Your positions are deleted ${retention}. Daily distances are kept.`,
    },
  ];

  return (
    <Sheet
      title="Share your location with your team"
      onClose={onClose}
      footer={
        <>
          <Button label="Not now" variant="secondary" shouldGrowOnPhone onPress={onClose} />
          <Button label="Turn on sharing" shouldGrowOnPhone onPress={onAccept} />
        </>
      }
    >
      {points.map((point) => (
        <ListRow key={point.title} {...point} numberOfLines={0} style={ROW_STYLE} />
      ))}
    </Sheet>
  );
}
