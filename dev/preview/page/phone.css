.phone-frame {
  width: calc(var(--phone-width) * var(--phone-scale));
  height: calc(var(--phone-height) * var(--phone-scale));
  margin: 0 auto;
  overflow: clip;
}

.phone-screen {
  position: relative;
  width: var(--phone-width);
  height: var(--phone-height);
  overflow: clip;
  background: light-dark(#f7f4ee, #121615);
  transform: scale(var(--phone-scale));
  transform-origin: top left;
}

/* Shows through the iframe until the app draws its background. */
.splash {
  position: absolute;
  inset: 0;
  margin: auto;
}

.phone-screen iframe {
  position: relative;
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  /* An iframe is transparent only while its colour scheme equals that of its document. */
  color-scheme: light;
  transition: transform 0.2s;
}

/* An app in the background appears as its card in the app switcher. */
.phone-screen[data-background='true'] {
  background: #46504c;
}

.phone-screen[data-background='true'] iframe {
  border-radius: 44px;
  pointer-events: none;
  transform: scale(0.8);
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  height: 50px;
  align-items: center;
  justify-content: space-between;
  padding: 8px 30px 0 34px;
  color: #fff;
  font-size: 15px;
  font-weight: 600;
  /* expo-status-bar does nothing in a browser, so the bar inverts the content under it. */
  mix-blend-mode: difference;
  pointer-events: none;
}

.wide .phones {
  display: flex;
  justify-content: center;
  gap: 40px;
  padding: 18px 24px 24px;
}

.wide .phone {
  flex: 0 1 max(340px, var(--phone-width) * var(--phone-scale));
}

.wide .phone-frame {
  margin-top: 14px;
  border-radius: calc(44px * var(--phone-scale));
  box-shadow:
    0 0 0 1px var(--border),
    0 12px 32px #0002;
}

.compact {
  --phone-width: min(100vw, 480px);
  --phone-height: 100dvh;
  --phone-scale: 1;
}

/* Hidden phones keep their size and keep running. */
.compact .phone {
  position: fixed;
  inset: 0;
}

.compact .phone[data-selected='false'] {
  visibility: hidden;
}

.switcher {
  position: fixed;
  z-index: 1;
  inset: 10px 0 auto;
  display: flex;
  width: fit-content;
  margin: auto;
  padding: 3px;
  border-radius: 18px;
  background: #000;
  color: #fff;
}

.switcher > button,
.switcher > details > summary {
  width: 32px;
  border-radius: 15px;
  font-weight: 600;
  line-height: 30px;
  text-align: center;
}

.switcher > [aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.switcher > details > .menu {
  position: fixed;
  inset: 54px 4px auto;
  max-width: 440px;
  margin: auto;
}
