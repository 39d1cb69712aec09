// expo-image-manipulator on sharp, for data URIs. Like the Android module, it applies the EXIF
// orientation on loading, saves no metadata and turns transparent pixels black in a JPEG.
import type { ActionCrop, ActionResize, SaveOptions } from 'expo-image-manipulator';
import sharp, { type Sharp } from 'sharp';

interface FakeImage {
  readonly png: Buffer;
  readonly width: number;
  readonly height: number;
  readonly saveAsync: (options: SaveOptions) => Promise<{ base64: string }>;
}

interface FakeContext {
  readonly resize: (size: ActionResize['resize']) => FakeContext;
  readonly crop: (rectangle: ActionCrop['crop']) => FakeContext;
  readonly renderAsync: () => Promise<FakeImage>;
}

async function renderImage(pipeline: Sharp): Promise<FakeImage> {
  const { data: png, info } = await pipeline.png().toBuffer({ resolveWithObject: true });

  async function saveAsync({ format, compress = 1 }: SaveOptions): Promise<{ base64: string }> {
    if (format === 'png') return { base64: png.toString('base64') };
    // The least efficient settings, which is the worst case for the size limit.
    const jpegOptions = {
      quality: compress * 100,
      chromaSubsampling: '4:4:4',
      optimizeCoding: false,
    };
    const jpeg = await sharp(png).jpeg(jpegOptions).toBuffer();
    return { base64: jpeg.toString('base64') };
  }

  return { png, width: info.width, height: info.height, saveAsync };
}

function createContext(pipeline: Sharp): FakeContext {
  return {
    resize: (size) => createContext(pipeline.resize(size)),
    crop: ({ originX, originY, width, height }) =>
      createContext(pipeline.extract({ left: originX, top: originY, width, height })),
    renderAsync: () => renderImage(pipeline),
  };
}

function manipulate(source: string | FakeImage): FakeContext {
  if (typeof source !== 'string') return createContext(sharp(source.png));
  const base64 = source.slice(source.indexOf(',') + 1);
  return createContext(sharp(Buffer.from(base64, 'base64')).autoOrient());
}

export const imageManipulatorModule = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
