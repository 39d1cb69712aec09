import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../pictures/avatar';
import { Card, Row } from '../../../ui/layout';
import { StatusPill } from '../../../ui/status';
import { Heading } from '../../../ui/text';
import { BoxDetails, type BoxProps } from './box-details';
import { useBoxStatus } from './use-box-status';

export const BoxCard = memo(function BoxCard({ box, child }: BoxProps): ReactNode {
  const status = useBoxStatus(box);
  return (
    <Card role="group" aria-label={child.name}>
      <Row wraps>
        <Row style={styles.name}>
          <Avatar child={child} size={42} />
          <Heading level={2}>{child.name}</Heading>
        </Row>
        <StatusPill {...status} />
      </Row>
      <BoxDetails box={box} child={child} />
    </Card>
  );
});

const styles = StyleSheet.create({ name: { flexGrow: 1 } });
