import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { CelebrationOverlay } from '../components/blocks/CelebrationOverlay';
import { RenderErrorBoundary } from '../components/RenderErrorBoundary';
import { ToastHost } from '../components/Toast';
import { FormatterContext } from '../hooks/useFormatter';
import { ServicesContext } from '../hooks/useServices';
import { startServices, type Services } from '../services/createServices';
import { RootNavigator } from './RootNavigator';

/** The app once its database is open. */
export function RunningApp({ services }: { services: Services }) {
  const { i18n, formatter } = useStore(services.locale.store);
  useEffect(() => startServices(services), [services]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <FormatterContext value={formatter}>
          <RenderErrorBoundary>
            <RootNavigator />
            <CelebrationOverlay />
          </RenderErrorBoundary>
          <ToastHost />
        </FormatterContext>
      </I18nextProvider>
    </ServicesContext>
  );
}
