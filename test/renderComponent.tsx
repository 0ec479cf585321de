import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SheetHost } from '../src/components/SheetHost';
import { ToastProvider } from '../src/components/Toast';
import { i18n } from '../src/lib/i18n/i18n';

export function renderComponent(element: ReactElement, { isFocused = true } = {}): void {
  function Providers({ children }: PropsWithChildren) {
    return (
      <I18nextProvider i18n={i18n}>
        <ToastProvider>
          <SheetHost isFocused={isFocused}>{children}</SheetHost>
        </ToastProvider>
      </I18nextProvider>
    );
  }
  render(element, { wrapper: Providers });
}
