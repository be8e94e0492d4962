import type { Preview } from '@storybook/react-vite';
import '../preview/web.css';
import { StoryFrame } from './StoryFrame';

const wholeWindow = { display: 'flex', height: '100vh' };

const preview: Preview = {
  parameters: { layout: 'fullscreen' },
  decorators: Story => (
    <div style={wholeWindow}>
      <StoryFrame>
        <Story />
      </StoryFrame>
    </div>
  ),
};

export default preview;
