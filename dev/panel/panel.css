/* The production build compiles light-dark() to variables that this rule defines. */
:root {
  color-scheme: dark light;
}
.preview-page,
.host-message {
  color: light-dark(#1c1c1e, #fff);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.host-message {
  margin: auto;
  padding: 24px;
  text-align: center;
}
.preview-page {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  height: 100%;
  background: light-dark(#e8e8ed, #0c0c0d);
}
.phone-frame {
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 10px solid light-dark(#1c1c1e, #2c2c2e);
  border-radius: 32px;
}
.control-panel {
  width: 400px;
  max-height: 100%;
  overflow-y: auto;
  h1 {
    margin: 0;
    font-size: 20px;
  }
  h2 {
    margin: 18px 14px 6px;
    font-size: 13px;
    font-weight: 600;
  }
  h2,
  p,
  code {
    color: light-dark(#5f5f66, #9a9aa0);
  }
  p {
    margin: 4px 0 0;
  }
  p[role='alert'] {
    color: light-dark(#c4281c, #ff6b61);
  }
  section {
    padding: 4px 14px;
    border-radius: 12px;
    background: light-dark(#fff, #1c1c1e);
  }
  code {
    flex: 1;
    overflow: hidden;
    font-size: 12px;
    text-overflow: ellipsis;
  }
  button,
  select {
    height: 30px;
    padding: 0 10px;
    border: 0;
    border-radius: 8px;
    background: light-dark(#e8e8ed, #2c2c2e);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  button:disabled {
    opacity: 0.5;
    cursor: progress;
  }
  input {
    width: 18px;
    height: 18px;
    accent-color: #30d158;
  }
}
.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 40px;
  white-space: nowrap;
}
.panel-buttons {
  display: flex;
  gap: 8px;
  padding: 6px 0 10px;
  button {
    flex: auto;
  }
}
@media (width < 1200px) {
  .phone-frame {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  .control-panel {
    display: none;
  }
}
