body {
  margin: 0;
  background: #e5e7eb;
  font:
    14px/1.4 system-ui,
    sans-serif;
  color: #1a1a1a;
}

/* Sheets are appended to the body, so they are fitted to the same frame. */
#phone,
body > div {
  position: fixed;
  top: 24px;
  left: 24px;
  width: 390px;
  height: min(844px, 100vh - 48px);
  display: flex;
  overflow: hidden;
  border-radius: 20px;
  transform: translateZ(0);
}
body > div:empty {
  display: none;
}
#phone {
  background: #1a1a1a;
  box-shadow: 0 0 0 8px #1a1a1a;
}
.away {
  margin: auto;
  color: #fff;
}

#panel {
  margin-left: 438px;
  padding: 8px 24px 24px 8px;
  columns: 340px;
  max-width: 760px;
}
#panel header {
  column-span: all;
}
#panel h1 {
  margin: 8px 0 0;
  font-size: 20px;
}
#panel p {
  margin: 4px 0;
}
#panel fieldset {
  min-width: 0;
  margin: 0 0 8px;
  border: 1px solid #9ca3af;
  break-inside: avoid;
}
#panel legend {
  font-weight: bold;
}
#panel button,
#panel label {
  display: inline-block;
  margin: 2px 6px 2px 0;
}
#panel ul {
  margin: 0;
  padding-left: 18px;
  overflow-wrap: anywhere;
}
#panel textarea {
  box-sizing: border-box;
  width: 100%;
}
