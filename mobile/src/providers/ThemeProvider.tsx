import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { PaperProvider, ThemeProvider as PaperThemeProvider, useTheme } from 'react-native-paper';
import { Icon, type IconName } from '../components/ui/Icon';
import { createPaperTheme } from '../theme/libraryThemes';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} style={{ color }} />,
};

export function ThemeProvider({ children }: { children: ReactNode }) {
  return (
    <PaperProvider settings={PAPER_SETTINGS}>
      <BrandTheme>{children}</BrandTheme>
    </PaperProvider>
  );
}

// Extends the default theme that PaperProvider selects for the system's colour scheme. Importing
// MD3LightTheme instead would bundle all of Paper, because its Babel plugin has no mapping for that name.
function BrandTheme({ children }: { children: ReactNode }) {
  const baseTheme = useTheme();
  const theme = useMemo(() => createPaperTheme(baseTheme), [baseTheme]);
  return <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>;
}
