import { runInNewContext } from 'node:vm';

import { Component } from 'react';

/** The pages on screen, each with the elements that its script has added. */
export const pages = new Set();

function loadPage(html) {
  const elements = new Set();
  const document = {
    body: { appendChild: (element) => (elements.add(element), element) },
    createElement: () => ({
      style: {},
      remove() {
        elements.delete(this);
      },
    }),
  };
  const window = { document };
  runInNewContext(/<script>(.*)<\/script>/s.exec(html)[1], window);
  return { window, elements };
}

/** As on Android: the page runs with nothing injected, and scripts sent before then are lost. */
class WebView extends Component {
  componentDidMount() {
    this.loading = setTimeout(() => {
      this.page = { ...loadPage(this.props.source.html), die: this.props.onRenderProcessGone };
      pages.add(this.page);
      this.props.onLoadEnd?.();
    }, 20);
  }

  componentWillUnmount() {
    clearTimeout(this.loading);
    pages.delete(this.page);
  }

  injectJavaScript(script) {
    if (this.page) runInNewContext(script, this.page.window);
  }

  render() {
    return null;
  }
}

export const library = { WebView };
