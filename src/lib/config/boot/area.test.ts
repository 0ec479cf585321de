import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { bootScenarios } from '../../../../test/areas/layer2Scenarios';
import {
  createFixedIosxeReader,
  createFixedNxosReader,
  createRelease,
} from '../../../../test/fakes/fixedConfigReaders';
import { PARTITIONS_PATH } from '../../drivers/iosxe/readPaths';
import { bootArea } from './area';
import { getImageKind } from './imageFiles';
import { createBootFormSchema } from './schema';
import { listBootProblems } from './status';

const BOOT_PATH = '/restconf/data/Cisco-IOS-XE-native:native/boot/system';
const PAIR_VARIABLES =
  'kickstart variable = bootflash:/ks.7.1.4.N1.1.bin\nsystem variable = bootflash:/sys.7.1.4.N1.1.bin';

function readNxos(variables = 'NXOS variable = bootflash:/old.bin') {
  return bootArea.nxos.readConfig(createFixedNxosReader(`Current Boot Variables:\n${variables}`));
}

function readIosxe(system, fileSystem = 'flash:') {
  const location = { fru: 'fru-rp', slot: 0, bay: 0, chassis: 1, partitions: [{ name: fileSystem }] };
  return bootArea.iosxe.readConfig(
    createFixedIosxeReader({ boot: { system } }, createRelease(15), { [PARTITIONS_PATH]: [location] }),
  );
}

function setImages(config, systemImage, kickstartImage = null) {
  return { ...config, variables: { images: { systemImage, kickstartImage } } };
}

bootScenarios.forEach(describeAreaLifecycle);

describe('on NX-OS', () => {
  it('sets a single image', async () => {
    const config = await readNxos();
    expect(bootArea.nxos.planChange(config, setImages(config, 'new.bin'))).toEqual([
      'boot nxos bootflash:new.bin',
    ]);
  });

  it('sets both images of a kickstart pair', async () => {
    const config = await readNxos(PAIR_VARIABLES);
    expect(bootArea.nxos.planChange(config, setImages(config, 'sys.bin', 'ks.bin'))).toEqual([
      'boot kickstart bootflash:ks.bin',
      'boot system bootflash:sys.bin',
    ]);
  });

  it('refuses a pair of different versions', async () => {
    const config = await readNxos(PAIR_VARIABLES);
    expect(
      bootArea.findRefusal(config, setImages(config, 'sys.7.3.8.N1.1.bin', 'ks.7.1.4.N1.1.bin')),
    ).toMatch('same version');
  });

  it('keeps a file name from becoming a command', async () => {
    const config = await readNxos();
    expectTextStaysText({
      formSchema: createBootFormSchema(config),
      validValues: { systemImage: 'new.bin', kickstartImage: '' },
      textFieldNames: ['systemImage'],
      planOperations: ({ systemImage }) => bootArea.nxos.planChange(config, setImages(config, systemImage)),
    });
  });
});

describe('on IOS-XE', () => {
  it('keeps the fallback image of a stack', async () => {
    const config = await readIosxe({
      'Cisco-IOS-XE-switch:switch': {
        all: { 'boot-container': { 'boot-filename': [{ filename: 'flash:a.bin;flash:b.bin' }] } },
      },
    });
    expect(bootArea.iosxe.planChange(config, setImages(config, 'new.bin'))).toEqual([
      {
        method: 'PUT',
        path: `${BOOT_PATH}/Cisco-IOS-XE-switch:switch/all/boot-container`,
        body: {
          'Cisco-IOS-XE-switch:boot-container': {
            'boot-filename': [{ filename: 'flash:new.bin' }, { filename: 'flash:b.bin' }],
          },
        },
      },
    ]);
  });

  it('uses bootfile on a chassis without a boot statement', async () => {
    const config = await readIosxe(undefined, 'bootflash:');
    expect(bootArea.iosxe.planChange(config, setImages(config, 'packages.conf'))).toEqual([
      {
        method: 'PUT',
        path: `${BOOT_PATH}/bootfile`,
        body: {
          'Cisco-IOS-XE-native:bootfile': {
            'filename-list-ordered-by-user': [{ filename: 'bootflash:packages.conf' }],
          },
        },
      },
    ]);
  });

  it('refuses to edit statements for single stack members', async () => {
    const config = await readIosxe({
      'Cisco-IOS-XE-switch:switch': { 'switch-number': [{ range: 2, 'flash-path': 'flash:a.bin' }] },
    });
    expect(bootArea.findRefusal(config, setImages(config, 'new.bin'))).toMatch('cannot edit');
  });
});

it.each([
  ['nxos.9.3.16.bin', 'system'],
  ['packages.conf', 'system'],
  ['n5000-uk9-kickstart.7.3.8.N1.1.bin', 'kickstart'],
  ['cat9k_iosxe.17.09.04.CSCaa00000.SPA.smu.bin', 'package'],
  ['n9000-epld.9.3.16.img', 'package'],
  ['vlan.dat', null],
  ['virtual-instance.conf', null],
])('classifies %s as %s', (name, expectedKind) => {
  expect(getImageKind({ name, isDirectory: false })).toBe(expectedKind);
});

it.each([
  ['a.bin', []],
  ['b.bin', ['A reload would change the software']],
  [null, ['No boot image is set']],
])('reports a next image of %s as %j', (systemImage, expectedTitles) => {
  const problems = listBootProblems({ running: { systemImage: 'a.bin' }, nextReload: { systemImage } });
  expect(problems.map(({ title }) => title)).toEqual(expectedTitles);
});

it('does not report an unreadable boot variable in install mode', () => {
  const bootInfo = {
    running: { systemImage: 'packages.conf' },
    nextReload: { systemImage: null },
    isInstallMode: true,
  };
  expect(listBootProblems(bootInfo)).toEqual([]);
});
