import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type {
  DatePickerRequest,
  DatePickerService,
  DocumentPickerService,
  ImagePickerResult,
  ImagePickerService,
  LocalFile,
  PickedImage,
} from '@/services/types';

import type { FilesStandIn } from './files';

export function readSampleImage(name: 'leaf.jpg' | 'logo.png'): Buffer {
  return readFileSync(join(__dirname, '../sample-data/images', name));
}

/** The camera and the gallery each return one photo unless another result is queued. */
export class ImagePickerStandIn implements ImagePickerService {
  private readonly results: ImagePickerResult[] = [];
  private readonly logos: (LocalFile | null)[] = [];
  private readonly pendingImages: PickedImage[] = [];

  constructor(private readonly files: FilesStandIn) {}

  createImage(bytes: Uint8Array = readSampleImage('leaf.jpg')): PickedImage {
    return {
      uri: this.files.writeTemporaryFile('photo.jpg', bytes),
      thumbnailUri: this.files.writeTemporaryFile('thumbnail.jpg', bytes),
    };
  }

  queueResult(result: ImagePickerResult): void {
    this.results.push(result);
  }

  queuePhotos(count: number): void {
    const images = Array.from({ length: count }, () => this.createImage());
    this.queueResult({ status: 'picked', images });
  }

  /** Null cancels the picker. */
  queueLogo(bytes: Uint8Array | null): void {
    this.logos.push(bytes && this.createLogo(bytes));
  }

  /** Adds a photo that was taken while Android had destroyed the activity. */
  addPendingImage(): void {
    this.pendingImages.push(this.createImage());
  }

  takePhoto = (): Promise<ImagePickerResult> => this.pickPhotos(1);

  pickPhotos = async (maxCount: number): Promise<ImagePickerResult> => {
    const result = this.results.shift() ?? { status: 'picked', images: [this.createImage()] };
    if (result.status !== 'picked') return result;
    return { status: 'picked', images: result.images.slice(0, maxCount) };
  };

  pickLogo = async (): Promise<LocalFile | null> => {
    const logo = this.logos.shift();
    return logo === undefined ? this.createLogo(readSampleImage('logo.png')) : logo;
  };

  getPendingImages = async (): Promise<PickedImage[]> => this.pendingImages.splice(0);

  private createLogo(bytes: Uint8Array): LocalFile {
    const name = 'logo.png';
    return { uri: this.files.writeTemporaryFile(name, bytes), name, mimeType: 'image/png' };
  }
}

type PickedDocument = LocalFile & { byteCount: number };

/** Cancels unless a file is queued. */
export class DocumentPickerStandIn implements DocumentPickerService {
  private readonly documents: PickedDocument[] = [];

  constructor(private readonly files: FilesStandIn) {}

  queueFile(name: string, content: string | Uint8Array, mimeType = 'text/csv'): void {
    const bytes = typeof content === 'string' ? Buffer.from(content) : content;
    const uri = this.files.writeTemporaryFile(name, bytes);
    this.documents.push({ uri, name, mimeType, byteCount: bytes.length });
  }

  pickSpreadsheet = async (): Promise<PickedDocument | null> => this.documents.shift() ?? null;
}

/** Cancels unless a date is queued. */
export class DatePickerStandIn implements DatePickerService {
  readonly requests: DatePickerRequest[] = [];
  private readonly dates: Date[] = [];

  /** A string is a local date, "2027-03-05", or a local time on it, "2027-03-05T09:30". */
  queueDate(date: Date | string): void {
    const isCalendarDate = typeof date === 'string' && !date.includes('T');
    this.dates.push(new Date(isCalendarDate ? `${date}T12:00` : date));
  }

  pickDate = async (request: DatePickerRequest): Promise<Date | null> => {
    this.requests.push(request);
    return this.dates.shift() ?? null;
  };
}
