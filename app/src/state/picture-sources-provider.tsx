import { useContext, useMemo, type ReactNode } from 'react';
import { PictureSourcesContext, type PictureSources } from '../pictures/picture-sources';
import { useLazyModule } from './use-lazy-module';
import { AccountContext } from './use-services';

function rejectPhoto(hash: string): Promise<string> {
  return Promise.reject(new Error(`Cannot load photo ${hash}: no household is open`));
}

export function PictureSourcesProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const drawingsModule = useLazyModule(() => import('../pictures/lazy-drawings'));
  const loadPhoto = useContext(AccountContext)?.connection?.photoSync.loadPhoto ?? rejectPhoto;
  const sources = useMemo(
    (): PictureSources => ({
      foodDrawings: drawingsModule?.FOOD_DRAWINGS ?? {},
      symbolDrawings: drawingsModule?.SYMBOL_DRAWINGS ?? {},
      loadPhoto,
    }),
    [drawingsModule, loadPhoto],
  );
  return <PictureSourcesContext value={sources}>{children}</PictureSourcesContext>;
}
