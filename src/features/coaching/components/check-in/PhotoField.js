import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useController } from 'react-hook-form';
import { Image, StyleSheet } from 'react-native';
import { Button, Card, IconButton, Notice, Row, Text } from '../../../../shared/components';
import { pickPhoto, resizePhoto } from '../../../../shared/photos';
import { colors, radius } from '../../../../shared/theme';

async function pickResizedPhoto() {
  const uri = await pickPhoto();
  return uri && resizePhoto(uri);
}

export function PhotoField({ control }) {
  const {
    field: { value: uri, onChange },
  } = useController({ control, name: 'photoUri' });
  const picker = useMutation({
    mutationFn: pickResizedPhoto,
    onSuccess: (pickedUri) => onChange(pickedUri),
  });

  if (uri) {
    return (
      <Card>
        <Row>
          <Image source={{ uri }} style={styles.preview} />
          <Text isFlexible>Only your coach sees this photo.</Text>
          <IconButton
            icon={Trash}
            label="Remove photo"
            color={colors.red}
            onPress={() => onChange(null)}
          />
        </Row>
      </Card>
    );
  }
  return (
    <>
      <Button
        label="Add a photo"
        icon={ImagePlus}
        variant="outline"
        isCompact
        isLoading={picker.isPending}
        onPress={picker.mutate}
      />
      {picker.isError && (
        <Notice
          role="alert"
          icon={CircleAlert}
          color={colors.red}
          message="Couldn't open that photo. Try another one."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: 60, height: 80, borderRadius: radius.inset },
});
