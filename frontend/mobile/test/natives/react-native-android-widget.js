// The library's own elements and tree builder run. Only the launcher is played.
import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';
import { phoneState } from '../phoneState';

export { FlexWidget } from 'react-native-android-widget/lib/commonjs/widgets/FlexWidget';
export { TextWidget } from 'react-native-android-widget/lib/commonjs/widgets/TextWidget';

const launcher = phoneState('launcher', () => ({ handler: null, trees: {} }));

function draw(widgetName, { light, dark }) {
  launcher.trees[widgetName] = {
    light: buildWidgetTree(light),
    dark: buildWidgetTree(dark),
  };
}

export function registerWidgetTaskHandler(handler) {
  launcher.handler = handler;
}

export async function requestWidgetUpdate({ widgetName, renderWidget }) {
  if (launcher.trees[widgetName]) {
    draw(widgetName, await renderWidget({ widgetName }));
  }
}

/** Plays the launcher's 'WIDGET_ADDED', 'WIDGET_UPDATE' or 'WIDGET_RESIZED'. */
export const tellWidget = (widgetName, widgetAction) =>
  launcher.handler({
    widgetAction,
    widgetInfo: { widgetName },
    renderWidget: widget => draw(widgetName, widget),
  });

const propsIn = ({ props, children }) => [props, ...children.flatMap(propsIn)];

/** What an installed widget says, and where its taps lead. */
export function readWidget(widgetName) {
  const props = propsIn(launcher.trees[widgetName].light);
  return {
    texts: props.flatMap(({ text }) => text ?? []),
    links: props
      .filter(({ clickAction }) => clickAction === 'OPEN_URI')
      .map(({ clickActionData }) => clickActionData.uri),
  };
}
