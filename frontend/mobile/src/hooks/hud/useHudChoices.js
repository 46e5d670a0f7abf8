import { useState } from 'react';
import { playHaptic } from '@/device/haptics';
import useAction from '@/hooks/common/useAction';
import { useGarage } from '@/hooks/garage';
import {
  chooseFigure,
  cycleChoice,
  resolveChoices,
  stepWarning,
  warnAt,
  withChanges,
} from '@/models/hud/choices';
import { saveSettings } from '@/services/settings/settingsService';

/** The HUD's remembered choices. A change shows at once and is stored behind it. */
export default function useHudChoices() {
  const { settings } = useGarage();
  const [stored, setStored] = useState(settings.hud);
  const saving = useAction(saveSettings);
  const choices = resolveChoices(stored, settings.units);

  function change(changes) {
    const hud = withChanges(stored, changes, settings.units);
    setStored(hud);
    saving.run({ hud });
  }

  return {
    ...choices,
    saveError: saving.error,
    chooseTheme: themeId => change({ themeId }),
    cycle: (name, direction) => change(cycleChoice(choices, name, direction)),
    stepWarning: direction => change(stepWarning(choices, direction)),
    chooseFigure: (slot, id) => change(chooseFigure(choices, slot, id)),
    warnAt(speed) {
      playHaptic('nudge');
      change(warnAt(choices, speed));
    },
  };
}
