import { render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { StyleSheet } from 'react-native';
import { StoryFrame } from '../../.storybook/StoryFrame';

const stories = readdirSync('src', { recursive: true })
  .filter(file => file.endsWith('.stories.tsx'))
  .flatMap(file => {
    const { default: meta, ...variants } = require(`../../src/${file}`);
    return Object.entries(variants).map(([name, { args }]) => [
      `${meta.title}: ${name}`,
      meta.component,
      { ...meta.args, ...args },
    ]);
  });

const isControl = ({ type, props }) => type === 'TextInput' || props.onClick;

test.each(stories)(
  '%s has a heading, and labelled controls big enough for a thumb',
  async (_, View, props) => {
    await render(
      <StoryFrame>
        <View {...props} />
      </StoryFrame>,
    );
    expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
    for (const { type, props: control } of screen.container.queryAll(
      isControl,
    )) {
      expect(control['aria-label'] ?? control.accessibilityLabel).toMatch(/\w/);
      expect(type === 'TextInput' ? 'textbox' : control.role).toMatch(
        /^(button|radio|checkbox|switch|textbox)$/,
      );
      expect(
        StyleSheet.flatten(control.style).minHeight,
      ).toBeGreaterThanOrEqual(44);
    }
  },
);
