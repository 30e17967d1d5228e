import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TimelineEntry, type DeliveryEvent } from './TimelineEntry';

type DeliveryTimelineProps = { events: readonly DeliveryEvent[]; timeZone?: string };

/** A delivery's event log in the given order, to show inside a card. */
export function DeliveryTimeline({ events, timeZone }: DeliveryTimelineProps): ReactElement {
  return (
    <View role="list">
      {events.map((event, index) => (
        <TimelineEntry
          key={`${event.type}-${event.createdAt}`}
          event={event}
          timeZone={timeZone}
          isLast={index === events.length - 1}
        />
      ))}
    </View>
  );
}
