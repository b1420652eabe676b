import { colors, fontFamilies } from '@/shared/theme';

function createElement(tagName, textContent, style) {
  const element = Object.assign(document.createElement(tagName), { textContent });
  Object.assign(element.style, style);
  return element;
}

/** Stands in for Alert.alert, which does nothing in a browser. */
export function showBrowserAlert(title, message, buttons, { onDismiss }) {
  const dialog = createElement('dialog', '', {
    background: colors.outline,
    border: 'none',
    borderRadius: '20px',
    color: colors.text,
    font: `14px/20px ${fontFamilies.regular}`,
    padding: '20px 20px 8px',
    whiteSpace: 'pre-line',
    width: '240px',
  });
  dialog.role = 'alertdialog';
  dialog.ariaLabel = title;
  dialog.append(
    createElement('div', title, { font: `17px/22px ${fontFamilies.semiBold}` }),
    createElement('p', message, { margin: '8px 0' }),
  );

  function closeWith(callback) {
    dialog.remove();
    callback();
  }

  for (const { text, style, onPress } of [...buttons].reverse()) {
    const button = createElement('button', text, {
      background: 'none',
      border: 'none',
      color: style === 'destructive' ? colors.error : colors.text,
      font: `15px ${fontFamilies.semiBold}`,
      height: '44px',
      outline: 'none',
      width: '100%',
    });
    button.onclick = () => closeWith(onPress);
    dialog.append(button);
  }
  dialog.oncancel = () => closeWith(onDismiss);
  document.body.append(dialog);
  dialog.showModal();
}
