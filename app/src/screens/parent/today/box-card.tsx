import { useLingui } from '@lingui/react/macro';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../pictures/avatar';
import { Card, Row } from '../../../ui/layout';
import { StatusPill } from '../../../ui/status';
import { Heading } from '../../../ui/text';
import { BoxDetails } from './box-details';
import type { BoxProps } from './use-box-facts';
import { useBoxStatus } from './use-box-status';

export const BoxCard = memo(function BoxCard({ box, child }: BoxProps): ReactNode {
  const { t } = useLingui();
  const status = useBoxStatus(box);
  return (
    <Card role="group" aria-label={child.name}>
      <Row wraps>
        <Row style={styles.name}>
          <Avatar child={child} size={42} />
          <Heading level={3}>{child.name}</Heading>
        </Row>
        <StatusPill {...status} />
        {box.packing.packed && <StatusPill tone="neutral" icon={PackageCheck} text={t`Packed`} />}
      </Row>
      <BoxDetails box={box} child={child} />
    </Card>
  );
});

const styles = StyleSheet.create({ name: { flexGrow: 1 } });
