export default function MaterialDesignIcons() {
  return null;
}
