import partition from 'lodash/partition';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import {
  Button,
  DayPager,
  DetailHeader,
  EmptyState,
  IconButton,
  Screen,
  Skeleton,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { colors } from '../../../shared/theme';
import { AdherenceCard } from '../components/AdherenceCard';
import { DoseList } from '../components/DoseList';
import { ItemList } from '../components/ItemList';
import { ItemSheet } from '../components/ItemSheet';
import { SupplementReminderSetting } from '../components/SupplementReminderSetting';
import { useSupplementPlan } from '../hooks/useSupplementPlan';

function PlanOverview({ today, scrollRef, onEditItem }) {
  const { data: plan } = useSupplementPlan(today);
  const [pastDay, setPastDay] = useState(null);
  const day = pastDay ?? today;

  function selectDay(selectedDay) {
    setPastDay(selectedDay === today ? null : selectedDay);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  if (!plan) return <Skeleton heights={[44, 160, 270]} />;
  if (plan.items.length === 0) {
    return (
      <EmptyState
        icon={Pill}
        color={colors.green}
        title="No supplements yet"
        message="Add what you take, then tick it off here or on Today."
      >
        <Button label="Add a supplement" isCompact onPress={() => onEditItem({})} />
      </EmptyState>
    );
  }

  const [stoppedItems, activeItems] = partition(plan.items, 'isStopped');
  return (
    <>
      <DayPager day={day} today={today} onChange={selectDay} />
      <DoseList day={day} />
      <AdherenceCard today={today} selectedDay={day} onSelectDay={selectDay} />
      <ItemList title="Your plan" items={activeItems} onSelect={onEditItem} />
      <SupplementReminderSetting items={activeItems} />
      <ItemList title="Stopped" items={stoppedItems} onSelect={onEditItem} />
    </>
  );
}

export function SupplementsScreen() {
  const today = useToday();
  const scrollRef = useRef(null);
  const [editedItem, setEditedItem] = useState(null);
  const header = (
    <DetailHeader title="Supplements">
      <IconButton icon={Plus} label="Add supplement" onPress={() => setEditedItem({})} />
    </DetailHeader>
  );

  return (
    <Screen header={header} scrollRef={scrollRef}>
      <PlanOverview today={today} scrollRef={scrollRef} onEditItem={setEditedItem} />
      {editedItem && (
        <ItemSheet item={editedItem} today={today} onClose={() => setEditedItem(null)} />
      )}
    </Screen>
  );
}
