import { Card, IconTile, Row, Text } from '../../../shared/components';

export function TopicList({ topics }) {
  return topics.map(({ icon, color, title, text }) => (
    <Card key={title}>
      <Row>
        <IconTile icon={icon} color={color} />
        <Text variant="subheading" role="heading" aria-level={2} isFlexible>
          {title}
        </Text>
      </Row>
      <Text>{text}</Text>
    </Card>
  ));
}
