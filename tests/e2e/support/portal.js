/**
 * Passes the dev portal's captcha. `webView` is the page or frame that shows `/webview`: in the app, it is
 * `page.frameLocator('iframe[title="WebView"]')`.
 */
export function passCaptcha(webView) {
  return webView.frameLocator('iframe').getByRole('button', { name: 'Não sou um robô' }).click();
}
