import {
  Group,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  PerspectiveCamera,
  Raycaster,
  Scene,
  SphereGeometry,
  Vector2,
  Vector3,
  WebGLRenderer,
} from 'three';

import { mapColors, markerColors } from '@/constants/theme';
import { type Coordinates, getEventStages } from '@/models/eventGeometry';

import { listenToHost, postToHost } from './hostBridge';

function convertToVector({ lat, lon }: Coordinates, radius: number): Vector3 {
  return new Vector3().setFromSphericalCoords(
    radius,
    MathUtils.degToRad(90 - lat),
    MathUtils.degToRad(lon),
  );
}

const renderer = new WebGLRenderer({ alpha: true });
renderer.setSize(innerWidth, innerHeight);
document.body.append(renderer.domElement);

const camera = new PerspectiveCamera(40, innerWidth / innerHeight);
camera.position.copy(convertToVector({ lat: 15, lon: 45 }, 6));
camera.lookAt(0, 0, 0);

const markers = new Group();
const sphere = new Mesh(new SphereGeometry(1), new MeshBasicMaterial({ color: mapColors.land }));
const scene = new Scene().add(sphere, markers);

listenToHost((message) => {
  if (message.type !== 'setEvents') return;
  markers.clear();
  for (const event of message.events) {
    for (const stage of getEventStages(event)) {
      const marker = new Mesh(
        new SphereGeometry(0.04),
        new MeshBasicMaterial({ color: markerColors[stage.type] }),
      );
      marker.name = event.id;
      marker.position.copy(convertToVector(stage, 1));
      markers.add(marker);
    }
  }
  renderer.render(scene, camera);
});

renderer.domElement.addEventListener('click', ({ clientX, clientY }) => {
  const raycaster = new Raycaster();
  raycaster.setFromCamera(
    new Vector2((clientX / innerWidth) * 2 - 1, 1 - (clientY / innerHeight) * 2),
    camera,
  );
  const [hit] = raycaster.intersectObjects(markers.children);
  if (hit) postToHost({ type: 'tap', eventIds: [hit.object.name] });
});

postToHost({ type: 'ready' });
