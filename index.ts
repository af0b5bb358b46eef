import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, Fragment, type ReactElement } from 'react';

import { App } from '@/App';
import { DatePickerHost } from '@/components/overlays/DatePickerHost';
import { createExpoServices } from '@/services/createExpoServices';

// App hides the splash screen once its fonts and session are loaded.
void preventAutoHideAsync();

const services = createExpoServices();

function Root(): ReactElement {
  return createElement(
    Fragment,
    null,
    createElement(App, { services }),
    createElement(DatePickerHost),
  );
}

registerRootComponent(Root);
