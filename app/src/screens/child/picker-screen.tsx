import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import { isChildSelected } from '@snackbox/core/records/child-selection';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../pictures/drawing';
import { LOGO } from '../../pictures/logo.generated';
import { useBoxDate, useChildren, useSyncState } from '../../state/use-household';
import { useSetting } from '../../state/use-services';
import { getGridLayout } from '../../ui/grid';
import { Intro } from '../../ui/intro';
import { Row, Stack } from '../../ui/layout';
import { RoundButton } from '../../ui/round-button';
import { CenteredScrollView, Screen, useScreenSize } from '../../ui/screen';
import { Spinner } from '../../ui/spinner';
import { Heading } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { ChildTile } from './child-tile';

const MIN_TILE_WIDTH = 300;
const MAX_TILE_WIDTH = 420;
const MIN_HEIGHT_FOR_LOGO = 600;
const LOCK_BUTTON_SIZE = 48;

interface ChildTilesProps {
  readonly onPickChild: (child: Child) => void;
}

function ChildTiles({ onPickChild }: ChildTilesProps): ReactNode {
  const { t } = useLingui();
  const { textScale } = useTheme();
  const date = useBoxDate();
  const visibleChildren = useSetting('visibleChildren');
  const children = useChildren().filter((child) => isChildSelected(visibleChildren, child.id));
  const { width, height } = useScreenSize();
  const grid = getGridLayout(width - 2 * SPACING.lg, MIN_TILE_WIDTH * textScale);
  const tileWidth = Math.min(grid.tileWidth, MAX_TILE_WIDTH * textScale);

  return (
    <Stack gap="lg" isCentered style={styles.content}>
      {height >= MIN_HEIGHT_FOR_LOGO && <Drawing data={LOGO} size={96} />}
      <Heading isCentered>
        {children.length > 0 ? t`Who is packing?` : t`No children yet — ask a grown-up`}
      </Heading>
      <Row gap="md" wraps isCentered>
        {children.map((child) => (
          <ChildTile
            key={child.id}
            child={child}
            date={date}
            width={tileWidth}
            onPress={() => onPickChild(child)}
          />
        ))}
      </Row>
    </Stack>
  );
}

function FirstSyncStatus(): ReactNode {
  const { t } = useLingui();
  const isConnecting = useSyncState(({ connection }) => connection === 'connecting');
  if (isConnecting) return <Spinner />;
  return (
    <Intro
      icon={CloudOff}
      title={t`Waiting for a connection`}
      message={t`This device needs to be online once to fetch your household.`}
    />
  );
}

export function PickerScreen({
  onPickChild,
  onOpenGate,
}: ChildTilesProps & { readonly onOpenGate: () => void }): ReactNode {
  const { t } = useLingui();
  const hasSynced = useSyncState(({ cursor }) => cursor.serverTime > 0);
  const hasChildren = useChildren().length > 0;
  return (
    <Screen>
      <View style={styles.corner}>
        <RoundButton
          label={t`Parent area`}
          icon={Lock}
          size={LOCK_BUTTON_SIZE}
          onPress={onOpenGate}
        />
      </View>
      <CenteredScrollView>
        {hasSynced || hasChildren ? <ChildTiles onPickChild={onPickChild} /> : <FirstSyncStatus />}
      </CenteredScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  corner: { alignItems: 'flex-end', paddingTop: SPACING.md, paddingRight: SPACING.lg },
  // Balances the corner row, so that the content is centered on the screen.
  content: { width: '100%', paddingBottom: LOCK_BUTTON_SIZE },
});
