import CommunityPostScreen from './CommunityPostScreen';
import CommunityScreen from './CommunityScreen';
import NewPostScreen from './NewPostScreen';

export const communityScreens = [
  { name: 'Community', component: CommunityScreen, path: 'community' },
  { name: 'NewPost', component: NewPostScreen, path: 'new-post' },
  { name: 'CommunityPost', component: CommunityPostScreen, path: 'post/:id' },
];
