import { VersionDetail } from './VersionDetail';
import { VersionList } from './VersionList';

/** The route BotVersions: all versions, or the one in the parameter `version`. */
export const VersionsScreen = ({ route, navigation }) => {
  const { botId } = route.params;
  const version = Number(route.params.version);

  return Number.isInteger(version) && version > 0 ? (
    <VersionDetail botId={botId} versionNumber={version} />
  ) : (
    <VersionList
      botId={botId}
      onOpen={number => navigation.push(route.name, { botId, version: number })}
    />
  );
};
