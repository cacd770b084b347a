import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import {
  Button,
  EmptyState,
  ErrorState,
  OptionList,
  PageHeading,
  Skeleton,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { describeImportError, isFileError } from '../utils/errorMessages';
import { getFileQuestion } from '../utils/getFileQuestion';
import { UnreadableRowList } from './UnreadableRowList';

/** A `preview` with nothing to import: loading, empty, refused, or waiting for an answer. */
export function PreviewStatus({ preview, onChangeFormat, onChooseFile }) {
  const { data: report, isPending, error, refetch } = preview;
  const chooseFileButton = (
    <Button label="Choose another file" variant="outline" isCompact onPress={onChooseFile} />
  );

  if (isPending) return <Skeleton heights={[110, 70, 280]} />;
  if (!error) {
    return (
      <>
        <EmptyState
          icon={CircleCheck}
          color={colors.green}
          title="Nothing new"
          message="You have already imported the workouts in this file."
        >
          {chooseFileButton}
        </EmptyState>
        <UnreadableRowList rows={report.unreadableRows} />
      </>
    );
  }
  if (isFileError(error)) {
    return (
      <EmptyState
        icon={FileX}
        color={colors.amber}
        title="Can't import this file"
        message={describeImportError(error)}
      >
        {chooseFileButton}
      </EmptyState>
    );
  }

  const question = getFileQuestion(error);
  if (!question)
    return <ErrorState title="Couldn't read the file" error={error} onRetry={refetch} />;
  return (
    <>
      <PageHeading title={question.title} message={question.message} />
      <OptionList
        label={question.title}
        options={question.options}
        onChange={(value) => onChangeFormat(question.field, value)}
      />
    </>
  );
}
