import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { View } from 'react-native';

import { type Palette, PALETTES } from '@/constants/tokens';

const PaletteContext = createContext<Palette>(PALETTES.light);

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** For what a class name cannot reach: SVG, gradients and a colour picked by a prop. */
export function usePalette(): Palette {
  return use(PaletteContext);
}

export function Theme({
  scheme,
  children,
}: PropsWithChildren<{ scheme: keyof typeof PALETTES }>): ReactElement {
  return (
    <PaletteContext value={PALETTES[scheme]}>
      <View style={VARIABLES[scheme]} className="flex-1 bg-muted-tint">
        <View className="w-full flex-1 self-center overflow-hidden bg-page web:max-w-phone">
          {children}
        </View>
      </View>
    </PaletteContext>
  );
}
