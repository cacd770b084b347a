import {
  Button,
  DetailHeader,
  DiscardGuard,
  FormField,
  OfflineNotice,
  PageHeading,
  Screen,
  showToast,
  Skeleton,
  Stack,
} from '../../../shared/components';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useLeaveAfterSave } from '../../../shared/hooks/useLeaveAfterSave';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { useToday } from '../../../shared/hooks/useToday';
import { formatRelativeDay } from '../../../shared/utils/days';
import { toFieldText } from '../../../shared/utils/fieldSchemas';
import { useLatestReadings } from '../../body';
import { useUnits } from '../../profile';
import { AdherenceField } from '../components/check-in/AdherenceField';
import { PhotoField } from '../components/check-in/PhotoField';
import { LinkFallbackScreen } from '../components/LinkFallbackScreen';
import { useSaveCheckIn } from '../hooks/useCheckInPhotos';
import { useCoaches } from '../hooks/useLinks';
import { createCheckInSchema } from '../utils/schemas';

function CheckInForm({ coach: { linkId, name }, latestWeight }) {
  const today = useToday();
  const isOnline = useIsOnline();
  const { weightUnit } = useUnits();
  const saveCheckIn = useSaveCheckIn();
  const { control, handleSubmit, formState } = useSchemaForm(createCheckInSchema(weightUnit), {
    weightKg: toFieldText(latestWeight?.value, weightUnit),
    adherence: null,
    notes: '',
    photoUri: null,
  });

  const { isSaved, saveAndLeave } = useLeaveAfterSave(async (values) => {
    const checkIn = await saveCheckIn({ ...values, linkId, date: today });
    if (checkIn)
      showToast({ message: isOnline ? 'Check-in sent' : "Check-in will send when you're online" });
    return checkIn;
  });

  return (
    <Screen
      header={<DetailHeader title="Weekly check-in" subtitle={`For ${name}`} />}
      footer={<Button label="Send check-in" onPress={handleSubmit(saveAndLeave)} />}
    >
      <OfflineNotice message="You're offline. Your check-in will be sent later." />
      <PageHeading title="How was your week?" />
      <Stack gap="lg">
        <FormField
          control={control}
          name="weightKg"
          label="Weight"
          unit={weightUnit}
          hint={
            latestWeight && `Last logged in Body: ${formatRelativeDay(latestWeight.day, today)}`
          }
          isNumeric
        />
        <AdherenceField control={control} />
        <FormField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Wins, struggles, questions"
          multiline
        />
        <PhotoField control={control} />
      </Stack>
      <DiscardGuard hasUnsavedInput={formState.isDirty && !isSaved} />
    </Screen>
  );
}

export function CoachCheckInScreen({ route }) {
  const query = useCoaches();
  const { data: latestReadings, isStale, isFetchedAfterMount } = useLatestReadings();
  const coach = query.data?.find(({ linkId }) => linkId === route.params.linkId);

  if (!coach) return <LinkFallbackScreen query={query} />;
  // The form copies the first weight, so that must not be an outdated one from the cache.
  if (!latestReadings || (isStale && !isFetchedAfterMount)) {
    return (
      <Screen header={<DetailHeader title="Weekly check-in" />}>
        <Skeleton heights={[58, 72, 72, 120]} />
      </Screen>
    );
  }
  return <CheckInForm coach={coach} latestWeight={latestReadings.weightKg} />;
}
