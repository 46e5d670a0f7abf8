import { darkColors, lightColors } from '@/config/palette';
import { drawWidgets, drawWidgetsOnDemand } from '@/device/androidWidgets';
import { clock } from '@/device/clock';
import { readShared } from '@/device/sharedStore';
import { widgetLayout } from '@/models/glance/widgetLayout';
import { loadGlance } from '@/services/glance/glanceService';

const layoutsOf = glance => size => ({
  light: widgetLayout(glance, size, lightColors, clock.now()),
  dark: widgetLayout(glance, size, darkColors, clock.now()),
});

export const redrawWidgets = glance => drawWidgets(layoutsOf(glance));

/** A widget's own refresh makes no request: it draws what is stored. */
export const answerWidgets = () =>
  drawWidgetsOnDemand(async () =>
    layoutsOf((await readShared()) ?? (await loadGlance())),
  );
