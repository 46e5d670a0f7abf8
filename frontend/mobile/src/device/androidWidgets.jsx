// On iOS the library finds no widgets, so these calls do nothing there.
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
} from 'react-native-android-widget';

// By the name of the receiver in AndroidManifest.xml.
const SIZES = {
  SmallWidget: 'small',
  MediumWidget: 'medium',
  LargeWidget: 'large',
};

/** Makes a LinearLayout size its child as flexbox would: stretched across, and sharing the length by `flex`. */
function extentIn(parent, { flex, height = 'wrap_content' }) {
  if (!parent) {
    return { width: 'match_parent', height: 'match_parent' };
  }
  return parent.flexDirection === 'row'
    ? { width: flex ? 0 : 'wrap_content', height: 'match_parent' }
    : { width: 'match_parent', height: flex ? 0 : height };
}

function Part({ node, parent }) {
  const style = { ...node.style, ...extentIn(parent, node.style) };
  if (!node.children) {
    return (
      <TextWidget
        text={node.text}
        maxLines={node.lines}
        truncate="END"
        // A widget is a picture of a fixed size: larger text would push its date out.
        allowFontScaling={false}
        style={style}
      />
    );
  }
  return (
    <FlexWidget
      accessibilityLabel={node.spoken}
      clickAction={node.link && 'OPEN_URI'}
      clickActionData={{ uri: node.link }}
      style={{ ...style, flexGap: style.gap }}
    >
      {node.children.map((child, index) => (
        <Part key={index} node={child} parent={node.style} />
      ))}
    </FlexWidget>
  );
}

function paint(layoutsFor, { widgetName }) {
  const { light, dark } = layoutsFor(SIZES[widgetName]);
  return { light: <Part node={light} />, dark: <Part node={dark} /> };
}

/** Redraws every installed widget. `layoutsFor(size)` gives `{light, dark}`. */
export const drawWidgets = layoutsFor =>
  Promise.all(
    Object.keys(SIZES).map(widgetName =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: widget => paint(layoutsFor, widget),
      }),
    ),
  );

/** Draws a widget that is added, resized or due, also with the app closed. `load()` resolves to a `layoutsFor`. */
export const drawWidgetsOnDemand = load =>
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(paint(await load(), widgetInfo)),
  );
