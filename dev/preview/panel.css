.development-page {
  --page: #dce3ec;
  --surface: #ffffff;
  --text: #17212b;
  --text-secondary: #566270;
  --accent: #006ec2;
  --accent-container: #e5f1fb;

  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: var(--page);
  color: var(--text);
  font: 14px/20px Nunito-Regular;
}

@media (prefers-color-scheme: dark) {
  .development-page {
    --page: #1b2836;
    --surface: #0d1b2a;
    --text: #ebeff4;
    --text-secondary: #9fadbc;
    --accent: #6db9f7;
    --accent-container: #0f2e4a;
  }
}

.phone,
.panel {
  width: 390px;
  height: min(844px, 100vh - 48px);
}

.phone {
  flex: none;
  overflow: hidden;
  border: 8px solid #0b1118;
  border-radius: 34px;
  background: var(--surface);
  box-shadow: 0 24px 60px rgb(11 17 24 / 25%);

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.panel {
  display: grid;
  align-content: start;
  gap: 12px;
  overflow-y: auto;

  h1,
  h2,
  p {
    margin: 0;
  }

  h1 {
    font: 22px/30px Poppins-SemiBold;
  }

  h2 {
    margin-bottom: 8px;
    font: 11px/16px Poppins-SemiBold;
    letter-spacing: 0.7px;
    text-transform: uppercase;
  }

  h2,
  p {
    color: var(--text-secondary);
  }

  section {
    min-width: 0;
    padding: 14px 16px;
    border-radius: 12px;
    background: var(--surface);
  }

  button,
  a {
    padding: 7px 10px;
    border: 0;
    border-radius: 8px;
    background: var(--accent-container);
    color: var(--accent);
    font: 12px/18px Poppins-SemiBold;
    text-decoration: none;
    cursor: pointer;
  }

  .filled,
  .copied {
    background: #006ec2;
    color: #ffffff;
  }

  .copied {
    background: #0b7340;
  }

  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
  }

  .grow {
    flex: 1;
    overflow-wrap: anywhere;
  }

  .code {
    font: 26px/34px Poppins-SemiBold;
    letter-spacing: 2px;
  }

  summary {
    color: var(--accent);
    cursor: pointer;
  }

  pre {
    font-size: 11px;
    line-height: 16px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}
