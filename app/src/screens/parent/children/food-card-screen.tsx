import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import type { Picture, Snack } from '@snackbox/core/records/snack';
import { listAllergens } from '@snackbox/core/rules/allergies';
import { isSnackOffered } from '@snackbox/core/rules/offer';
import { sortSnacks } from '@snackbox/core/rules/snack-order';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AVATAR_DRAWINGS } from '../../../pictures/avatar-drawings';
import { getDrawingUri, getPhotoUri } from '../../../pictures/data-uris';
import { usePictureSources, type PictureSources } from '../../../pictures/picture-sources';
import { SnackPicture } from '../../../pictures/snack-picture';
import { useDateFormats } from '../../../state/use-date-formats';
import { useChildOrClose, useRecords } from '../../../state/use-household';
import { useDevice, useSetting } from '../../../state/use-services';
import { Button } from '../../../ui/button';
import { FlexColumn, layoutStyles, Row, Stack } from '../../../ui/layout';
import { PageHeader } from '../../../ui/page';
import { Screen } from '../../../ui/screen';
import { Banner } from '../../../ui/status';
import { Heading, Text } from '../../../ui/text';
import { useAllergenNames } from '../allergies/allergen-names';
import { UncheckedBanner } from '../allergies/unchecked-banner';
import { NoSnacksIntro } from '../no-snacks-intro';
import type { PageProps } from '../parent-links';
import { ParentList } from '../parent-list';
import { useSharing } from '../use-sharing';
import { renderFoodCard, type CardFood } from './food-card-html';

const MIN_BUTTON_WIDTH = 130;

async function loadImageUri(
  picture: Picture,
  { foodDrawings, loadPhoto }: PictureSources,
): Promise<string | undefined> {
  if (picture.kind === 'photo') return loadPhoto(picture.hash).then(getPhotoUri, () => undefined);
  const drawing = foodDrawings[picture.iconKey];
  return drawing && getDrawingUri(drawing);
}

async function loadCardFood(
  { name, note, picture }: Snack,
  sources: PictureSources,
): Promise<CardFood> {
  return { name, note, imageUri: await loadImageUri(picture, sources) };
}

function FoodRow({ snack }: { readonly snack: Snack }): ReactNode {
  return (
    <Row gap="md">
      <SnackPicture picture={snack.picture} size={44} />
      <Stack gap="xs" style={layoutStyles.fill}>
        <Text>{snack.name}</Text>
        {snack.note !== '' && (
          <Text variant="caption" color="quietText">
            {snack.note}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

function FoodCardPreview({ child }: { readonly child: Child }): ReactNode {
  const { t } = useLingui();
  const { printPage, sharePage } = useSharing();
  const { formatDateTime } = useDateFormats();
  const { getTime } = useDevice().runtime;
  const getAllergenNames = useAllergenNames();
  const sources = usePictureSources();
  const language = useSetting('language');
  const offeredSnacks = [...useRecords('snacks').values()].filter((snack) =>
    isSnackOffered(snack, child),
  );
  const snacks = sortSnacks(offeredSnacks, language);

  const childName = child.name;
  const title = t`What ${childName} eats`;
  const allergenNames = getAllergenNames(...listAllergens([child]));
  const allergyNotice = allergenNames === '' ? undefined : t`Allergies: ${allergenNames}`;

  async function renderPage(): Promise<string> {
    const date = formatDateTime(getTime());
    return renderFoodCard({
      language,
      title,
      allergyNotice,
      color: child.color,
      avatarUri: getDrawingUri(AVATAR_DRAWINGS[child.avatar]),
      foods: await Promise.all(snacks.map((snack) => loadCardFood(snack, sources))),
      boardTitle: t`My box`,
      boardHint: t`Point at the pictures, or cut them out and lay them in the box.`,
      dateNotice: t`As of ${date}. Brands differ, so always read the packet.`,
    });
  }

  return (
    <ParentList
      header={
        <>
          <Text color="quietText">{t`A page for school, grandparents or a therapist. It also works as a choice board on paper.`}</Text>
          <UncheckedBanner />
          <Row wraps>
            <FlexColumn minWidth={MIN_BUTTON_WIDTH}>
              <Button
                variant="primary"
                label={t`Print`}
                icon={Printer}
                onPress={() => renderPage().then(printPage)}
              />
            </FlexColumn>
            <FlexColumn minWidth={MIN_BUTTON_WIDTH}>
              <Button label={t`Share`} icon={Share} onPress={() => renderPage().then(sharePage)} />
            </FlexColumn>
          </Row>
          <Heading level={2}>{title}</Heading>
          {allergyNotice !== undefined && (
            <Banner tone="danger" icon={TriangleAlert} text={allergyNotice} />
          )}
        </>
      }
      items={snacks}
      emptyState={<NoSnacksIntro />}
      renderItem={(snack) => <FoodRow snack={snack} />}
    />
  );
}

export function FoodCardScreen({ childId, onClose }: PageProps<'FoodCard'>): ReactNode {
  const { t } = useLingui();
  const child = useChildOrClose(childId, onClose);
  return (
    <Screen>
      <PageHeader title={t`Food card`} onBack={onClose} />
      {child && <FoodCardPreview child={child} />}
    </Screen>
  );
}
