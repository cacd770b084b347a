import Apple from 'lucide-react-native/icons/apple';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { Button, ListRow, Notice, Row, Screen, Stack, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { Logo } from '../components/Logo';
import { useAuthState } from '../hooks/useAuthState';

export function WelcomeScreen({ navigation }) {
  const isRevoked = useAuthState((state) => state.isRevoked);
  const footer = (
    <>
      {isRevoked && (
        <Notice
          color={colors.amber}
          message="Please sign in again. Anything you logged is still saved on this phone."
        />
      )}
      <Button label="Get started" onPress={() => navigation.navigate('SignUp')} />
      <Button
        label="I have an account"
        variant="outline"
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Stack gap="xl" justify="center" isFlexible>
        <Row>
          <Logo size={56} />
          <Text variant="title" role="heading">
            Tercet
          </Text>
        </Row>
        <Text variant="headline">Training, food and recovery, in step.</Text>
        <Stack gap="none">
          <ListRow
            icon={Dumbbell}
            iconColor={colors.red}
            title="One tap a set"
            subtitle="Your next weight is already filled in."
          />
          <ListRow
            icon={Apple}
            iconColor={colors.amber}
            title="Meals in seconds"
            subtitle="By photo, barcode or search."
          />
          <ListRow
            icon={Sunrise}
            iconColor={colors.green}
            title="Know when to push"
            subtitle="A daily readiness score, no wearable needed."
          />
        </Stack>
      </Stack>
    </Screen>
  );
}
