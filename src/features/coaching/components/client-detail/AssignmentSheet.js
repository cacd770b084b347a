import { Button, ErrorNotice, Sheet, Text } from '../../../../shared/components';
import { formatSchedule } from '../../../programs';
import { useAssignProgram } from '../../hooks/useClientProgram';

export function AssignmentSheet({ client, program, onAssigned, onClose }) {
  const { mutate: assignProgram, isPending, error } = useAssignProgram(client.linkId);

  return (
    <Sheet label={formatSchedule(program)} title={program.title} onClose={onClose}>
      <Text>
        {client.name} gets their own copy, starting at week 1.
        {client.program && ' Their current program is archived with its progress.'}
      </Text>
      <ErrorNotice error={error} />
      <Button
        label="Assign program"
        isLoading={isPending}
        onPress={() => assignProgram(program.id, { onSuccess: onAssigned })}
      />
    </Sheet>
  );
}
