import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Services } from '@/services/types';

import { runInProcess } from './appProcess';
import { ClockStandIn } from './clock';
import { FilesStandIn } from './files';
import { NetworkStandIn } from './network';
import { ObservableFlag } from './observableFlag';
import { DatePickerStandIn, DocumentPickerStandIn, ImagePickerStandIn } from './pickers';
import { PrinterStandIn } from './printer';
import { SharingStandIn } from './sharing';
import { SqliteStandIn } from './sqlite';

/** A phone's services in Node, with the controls that a test needs. */
export class NodeDevice {
  /** The services of the running app process. `restart` replaces them. */
  services: Services;
  readonly network: NetworkStandIn;
  private readonly directory = mkdtempSync(join(tmpdir(), 'baagmitra-device-'));
  readonly secureStorage = new Map<string, string>();
  readonly clock = new ClockStandIn();
  readonly sqlite = new SqliteStandIn(join(this.directory, 'databases'));
  readonly files = new FilesStandIn(this.directory);
  readonly imagePicker = new ImagePickerStandIn(this.files);
  readonly documentPicker = new DocumentPickerStandIn(this.files);
  readonly datePicker = new DatePickerStandIn();
  readonly printer = new PrinterStandIn(this.files);
  readonly sharing = new SharingStandIn(this.files);
  private readonly isOnline = new ObservableFlag();
  private readonly isForeground = new ObservableFlag();
  private appProcess = new AbortController();

  constructor(apiUrl: string | null) {
    this.network = new NetworkStandIn(apiUrl, this.isOnline);
    this.services = this.createServices(this.appProcess.signal);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline.setValue(isOnline);
    if (!isOnline) this.network.dropSockets();
  }

  setForeground(isForeground: boolean): void {
    this.isForeground.setValue(isForeground);
  }

  /** Kills the app process without warning. Databases, files and secure storage remain. */
  restart(): void {
    this.appProcess.abort();
    this.appProcess = new AbortController();
    this.services = this.createServices(this.appProcess.signal);
  }

  dispose(): void {
    this.appProcess.abort();
    rmSync(this.directory, { recursive: true, force: true });
  }

  private createServices(exitSignal: AbortSignal): Services {
    setMaxListeners(0, exitSignal);
    const { secureStorage } = this;
    return {
      sqlite: this.sqlite.createService(exitSignal),
      network: this.network.createService(exitSignal),
      files: this.files.createService(exitSignal),
      clock: this.clock.createService(exitSignal),
      secureStorage: {
        getItem: (key) => runInProcess(exitSignal, () => secureStorage.get(key) ?? null),
        setItem: (key, value) => runInProcess(exitSignal, () => void secureStorage.set(key, value)),
        deleteItem: (key) => runInProcess(exitSignal, () => void secureStorage.delete(key)),
      },
      connectivity: {
        subscribe: (listener) => {
          listener(this.isOnline.value);
          return this.isOnline.subscribe(listener, exitSignal);
        },
      },
      lifecycle: {
        subscribe: (listener) => this.isForeground.subscribe(listener, exitSignal),
        hideSplashScreen: async () => {},
      },
      imagePicker: this.imagePicker,
      documentPicker: this.documentPicker,
      datePicker: this.datePicker,
      printer: this.printer,
      sharing: this.sharing,
      createId: () => randomUUID(),
    };
  }
}
