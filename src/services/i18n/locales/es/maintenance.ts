import type { maintenance as english } from '../en/maintenance';

export const maintenance: typeof english = {
  item: {
    skim: 'Pasar el recogehojas',
    'empty-baskets': 'Vaciar los cestos',
    brush: 'Cepillar',
    vacuum: 'Pasar el limpiafondos',
    'clean-waterline': 'Limpiar la línea de flotación',
    'top-up-water': 'Rellenar de agua',
    backwash: 'Contralavado del filtro',
    'rinse-filter': 'Enjuagar el filtro',
    'clean-filter': 'Limpiar el filtro',
    'clean-cover': 'Limpiar la cubierta',
    'inspect-salt-cell': 'Revisar la célula del clorador',
    aerate: 'Airear el agua',
    'replace-water': 'Renovar el agua',
    'purge-pipes': 'Purgar las tuberías',
    'check-drain-covers': 'Revisar las rejillas del sumidero',
    'test-breaker': 'Probar el diferencial',
    'replace-reagents': 'Cambiar los reactivos',
    'replace-filter': 'Cambiar el cartucho del filtro',
    'replace-sand': 'Cambiar la arena del filtro',
    'replace-salt-cell': 'Cambiar la célula del clorador',
    'replace-mineral-cartridge': 'Cambiar el cartucho mineral',
    'open-pool': 'Puesta en marcha',
    winterize: 'Invernaje',
  },
};
