#overlay p {
  margin: 0;
}
#overlay button {
  flex: none;
  min-width: 44px;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: #e5e7eb;
  color: #1a1a1a;
  font: inherit;
  font-weight: bold;
  cursor: pointer;
}
#overlay button:active {
  opacity: 0.7;
}

.status-bar {
  display: flex;
  justify-content: space-between;
  padding: 6px 16px 0;
  background: #fff;
  font-size: 13px;
  font-weight: bold;
}

.lock-screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow-y: auto;
  background: #1f2937;
  color: #fff;
  pointer-events: auto;
}
.lock-screen .status-bar {
  flex-direction: column-reverse;
  align-items: center;
  padding: 16px;
  background: none;
}
.lock-screen .status-bar span {
  min-height: 1lh;
}
.lock-screen time {
  font-size: 56px;
  line-height: 1.1;
}
.lock-screen footer {
  display: grid;
  gap: 8px;
  margin-top: auto;
  padding: 8px 8px 16px;
  justify-items: center;
}

.activity-card {
  margin: 0 8px;
  padding: 16px;
  border-radius: 16px;
  font-weight: bold;
}
.activity-card header {
  display: flex;
  align-items: center;
  gap: 8px;
  white-space: nowrap;
}
.activity-card header > :last-child {
  margin-left: auto;
  overflow: hidden;
  text-overflow: ellipsis;
}
.activity-card .value {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 8px;
  font-size: 20px;
}
.activity-card strong {
  font-size: 34px;
  font-variant-numeric: tabular-nums;
}
.activity-card small {
  font-size: 12px;
}

.banners {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 8px;
}
.banners li {
  display: flex;
  align-items: center;
  padding: 8px 4px 8px 16px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 2px 16px rgb(0 0 0 / 35%);
  color: #1a1a1a;
  pointer-events: auto;
}
.banners p {
  display: grid;
  flex: 1;
  padding-right: 8px;
  overflow-wrap: anywhere;
}
.banners .alarm {
  padding-right: 8px;
  background: #000;
  color: #fff;
}
#overlay .alarm button {
  background: #fb923c;
}
#overlay .dismiss {
  display: grid;
  place-items: center;
  background: none;
}
