#dev-panel {
  font:
    13px/1.4 'PlusJakartaSans-Regular',
    sans-serif;
  color: #211813;
}
#dev-panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 14px;
  background: #fff;
}
#dev-panel h2 {
  margin: 0;
  font:
    16px 'Fraunces-Bold',
    serif;
}
#dev-panel p {
  margin: 0;
}
#dev-panel label,
#dev-panel li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#dev-panel ul {
  display: grid;
  gap: 8px;
  max-height: 240px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
}
#dev-panel time {
  display: block;
  color: #6c6058;
}
#dev-panel :is(button, select, input),
.date-picker > * {
  padding: 6px 10px;
  border: 1px solid #d8cdbf;
  border-radius: 8px;
  background: #fbf7f1;
  color: #211813;
  font: inherit;
}
.date-picker {
  display: flex;
  gap: 8px;
  font:
    15px 'PlusJakartaSans-Regular',
    sans-serif;
}
.date-picker input {
  flex: 1;
}
