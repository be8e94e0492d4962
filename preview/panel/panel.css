#panel > div {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  column-gap: 12px;
}
#panel p {
  margin: 4px 0;
  overflow-wrap: anywhere;
}
#panel fieldset {
  min-width: 0;
  margin: 0 0 8px;
  padding: 2px 10px 6px;
  border: 1px solid #9ca3af;
  border-radius: 8px;
}
#panel legend {
  font-weight: bold;
}
#panel :is(button, input, select, textarea) {
  font: inherit;
  font-size: 13px;
}
#panel :is(button, label) {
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
