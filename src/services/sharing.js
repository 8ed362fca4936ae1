import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

// react-native-share's Android file provider covers only the cache directory.
const getExportDirectory = () => `${BlobUtil.fs.dirs.CacheDir}/exports`;

async function shareBase64({fileName, mimeType, base64}) {
  // The receiving app may read the file later, so another export must not overwrite it.
  const directory = `${getExportDirectory()}/${Date.now()}`;
  await BlobUtil.fs.mkdir(directory);
  await BlobUtil.fs.writeFile(`${directory}/${fileName}`, base64, 'base64');
  await Share.open({
    url: encodeURI(`file://${directory}/${fileName}`),
    type: mimeType,
    failOnCancel: false,
  });
}

export const sharing = {
  shareFile: shareBase64,
  shareBase64,

  async clearExportedFiles() {
    if (await BlobUtil.fs.exists(getExportDirectory())) {
      await BlobUtil.fs.unlink(getExportDirectory());
    }
  },
};
