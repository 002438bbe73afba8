import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Row} from './Layout';

interface InfoCardProps {
  icon: IconName;
  title: string;
  message: string;
}

export function InfoCard({icon, title, message}: InfoCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} />
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
      </Row>
      <AppText color="textSecondary">{message}</AppText>
    </Card>
  );
}
